import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeField } from '@/components/fields/DateTimeField';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useStoneLabels } from '@/components/runes/useStoneLabels';
import type { LocalDate } from '@/domain/localDate';
import type { Stone } from '@/domain/reading';
import { useToday } from '@/state/storeHooks';

type Props = {
  localDate: LocalDate;
  stones: readonly Stone[];
  onChangeDate: (localDate: LocalDate) => void;
  onCorrectStones: () => void;
};

/** What the user can change of a physical cast, before and after saving it. */
export function PhysicalCastRows({
  localDate,
  stones,
  onChangeDate,
  onCorrectStones,
}: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { getStoneName } = useStoneLabels();

  return (
    <ListGroup>
      <View className="px-4 py-1.5">
        <DateTimeField
          mode="date"
          label={t('reading.edit.date')}
          value={localDate}
          maximumDate={today}
          onChange={onChangeDate}
        />
      </View>
      <ListRow
        title={t('cast.physical.correct')}
        subtitle={stones.map(getStoneName).join(', ')}
        onPress={onCorrectStones}
      />
    </ListGroup>
  );
}
