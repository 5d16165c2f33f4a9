import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_CLASSES } from './Card';

type Props = {
  children: ReactNode;
};

/** A card of rows with a divider between each two. The card clips the divider above the first row. */
export function ListGroup({ children }: Props): ReactNode {
  return (
    <View className={`overflow-hidden ${CARD_CLASSES.surface}`}>
      <View className="-mt-px">
        {Children.map(
          children,
          (row) => row && <View className="border-t border-border">{row}</View>,
        )}
      </View>
    </View>
  );
}
