import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { SegmentedControl } from '@/components/SegmentedControl';

type Props<Value extends string> = {
  icon: IconName;
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
};

export function ChoiceRow<Value extends string>({
  icon,
  title,
  ...controlProps
}: Props<Value>): ReactNode {
  return (
    <View>
      <ListRow leading={<IconCircle icon={icon} />} title={title} />
      <View className="px-4 pb-4">
        <SegmentedControl label={title} {...controlProps} />
      </View>
    </View>
  );
}
