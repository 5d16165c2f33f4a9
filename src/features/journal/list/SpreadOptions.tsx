import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { OptionRow } from '@/components/OptionRow';
import { SPREADS } from '@/content/spreadCatalog';
import type { SpreadId } from '@/domain/spread';
import { useLanguage } from '@/i18n/useLanguage';

type Props = {
  selectedSpreadId: SpreadId | null;
  onSelect: (spreadId: SpreadId) => void;
};

export function SpreadOptions({ selectedSpreadId, onSelect }: Props): ReactNode {
  const language = useLanguage();
  return (
    <ListGroup>
      {SPREADS.map(({ id, names }) => (
        <OptionRow
          key={id}
          label={names[language]}
          isSelected={id === selectedSpreadId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ListGroup>
  );
}
