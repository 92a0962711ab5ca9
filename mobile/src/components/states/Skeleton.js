import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, useTheme } from '../../theme';
import { Card } from '../layout/Card';
import { Divider, Inline, Stack } from '../layout/Stack';

function Bone({ width = '100%', height = 12, round = radius.input }) {
  return (
    <View
      style={{ width, height, borderRadius: round, backgroundColor: useTheme().colors.border }}
    />
  );
}

const RecordBones = () => (
  <Card gap="md">
    <Inline justify="space-between">
      <Bone width="20%" />
      <Bone width="24%" height={22} round={radius.pill} />
    </Inline>
    <Bone width="60%" height={16} />
    <Bone width="80%" />
    <Bone width="50%" />
    <Divider />
    <Bone width="35%" height={16} />
  </Card>
);

const SectionBones = () => (
  <Card gap="md">
    <Bone width="40%" height={16} />
    <Bone />
    <Bone width="85%" />
    <Bone width="60%" />
  </Card>
);

const RowBones = () => (
  <Inline gap="md">
    <Bone width={36} height={36} round={radius.pill} />
    <Stack gap="sm" padding="xs" grow>
      <Bone width="55%" />
      <Bone width="80%" />
    </Stack>
  </Inline>
);

const FigureBones = () => (
  <>
    <Bone height={112} round={radius.card} />
    <Inline gap="md">
      <Stack grow>
        <Bone height={96} round={radius.card} />
      </Stack>
      <Stack grow>
        <Bone height={96} round={radius.card} />
      </Stack>
    </Inline>
    <SectionBones />
  </>
);

const SHAPES = {
  cards: [RecordBones, 3],
  detail: [SectionBones, 3],
  rows: [RowBones, 5],
  figures: [FigureBones, 1],
};

/** `shape` is 'cards', 'detail', 'rows' or 'figures'. */
export function Skeleton({ shape }) {
  const { t } = useTranslation();
  const [Bones, count] = SHAPES[shape];
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Bones key={index} />
      ))}
    </Stack>
  );
}
