import type { ReactNode } from 'react';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICONS_BY_ROLE = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} satisfies Record<string, Record<string, IconName>>;

type Props = ButtonAction & {
  role?: keyof typeof ICONS_BY_ROLE;
  isSelected: boolean;
  /** Short text at the end of the row. */
  detail?: string;
};

export function OptionRow({
  label,
  onPress,
  role = 'radio',
  isSelected,
  detail,
}: Props): ReactNode {
  const icons = ICONS_BY_ROLE[role];
  return (
    <Touchable
      role={role}
      label={detail === undefined ? label : `${label}, ${detail}`}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2"
    >
      <Icon
        name={isSelected ? icons.selected : icons.unselected}
        color={isSelected ? 'accent' : 'textMuted'}
      />
      <AppText variant={isSelected ? 'bodyStrong' : 'body'} className="flex-1">
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}
