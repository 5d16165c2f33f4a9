import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { addToLocalDate, type LocalDate } from '@/domain/localDate';
import { capitalizeFirstLetter } from '@/i18n/dateFormat';
import { useToday } from '@/state/storeHooks';
import { useDateFormatter } from '@/state/useDateFormatter';

const PRESETS = [
  { id: 'week', duration: { days: 7 } },
  { id: 'month', duration: { months: 1 } },
  { id: 'threeMonths', duration: { months: 3 } },
] as const;

type Props = {
  revisitOn: LocalDate | null;
  onSelect: (revisitOn: LocalDate | null) => void;
  onClose: () => void;
};

export function RevisitSheet({ revisitOn, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const formatDate = useDateFormatter();
  const [pickedDate, setPickedDate] = useState(
    revisitOn !== null && revisitOn > today ? revisitOn : addToLocalDate(today, { days: 1 }),
  );

  function selectDate(localDate: LocalDate | null): void {
    onClose();
    onSelect(localDate);
  }

  return (
    <Sheet title={t('reading.revisit.sheetTitle')} onClose={onClose}>
      <ListGroup>
        {PRESETS.map(({ id, duration }) => {
          const presetDate = addToLocalDate(today, duration);
          return (
            <ListRow
              key={id}
              title={t(`reading.revisit.presets.${id}`)}
              subtitle={capitalizeFirstLetter(formatDate(presetDate, 'weekdayDayMonth'))}
              onPress={() => selectDate(presetDate)}
            />
          );
        })}
      </ListGroup>
      <Card className="gap-2 pt-2">
        <DateTimeField
          mode="date"
          label={t('reading.revisit.otherDate')}
          value={pickedDate}
          minimumDate={today}
          onChange={setPickedDate}
        />
        <Button
          variant="tonal"
          label={t('reading.revisit.useDate')}
          onPress={() => selectDate(pickedDate)}
        />
      </Card>
      {revisitOn !== null && (
        <Button
          variant="destructive"
          label={t('reading.revisit.clear')}
          onPress={() => selectDate(null)}
        />
      )}
    </Sheet>
  );
}
