import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useRef } from 'react';
import { View } from 'react-native';

// As on a phone. The library would draw twice as much in a browser.
const DRAWN_AHEAD = 250;
// The library would draw and measure the first screenful two rows at a time.
const FIRST_ROWS_AT_ONCE = { initialDrawBatchSize: 8 };

const ListContext = createContext(null);

/** A row's size arrives late, and FlashList throws if it has lost that row meanwhile. */
function Cell({ index, onLayout, ...props }) {
  const list = useContext(ListContext);
  const reportSize = (event) => list.current?.getLayout(index) && onLayout(event);
  return <View {...props} onLayout={reportSize} />;
}

export function RecyclingList(props) {
  const list = useRef(null);
  return (
    <ListContext value={list}>
      <FlashList
        ref={list}
        CellRendererComponent={Cell}
        drawDistance={DRAWN_AHEAD}
        overrideProps={FIRST_ROWS_AT_ONCE}
        {...props}
      />
    </ListContext>
  );
}
