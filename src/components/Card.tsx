import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export const CARD_CLASSES = {
  surface: 'rounded-card border border-border bg-surface',
  hero: 'rounded-hero bg-hero',
  accent: 'rounded-card bg-accentContainer',
  historical: 'rounded-card bg-historicalContainer',
  error: 'rounded-card bg-errorContainer',
};

export type CardVariant = keyof typeof CARD_CLASSES;

type Props = ViewProps & {
  variant?: CardVariant;
};

export function Card({ variant = 'surface', className = '', ...viewProps }: Props): ReactNode {
  return <View className={`p-4 ${CARD_CLASSES[variant]} ${className}`} {...viewProps} />;
}
