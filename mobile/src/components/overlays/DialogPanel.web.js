import { View } from 'react-native';
import { useTheme } from '../../theme';

export const DialogPanel = ({ style, children }) => (
  <View style={{ flex: 1, justifyContent: 'center', backgroundColor: useTheme().colors.scrim }}>
    <View style={style}>{children}</View>
  </View>
);
