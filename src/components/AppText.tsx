import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

const VARIANT_CLASSES = {
  title: 'font-serif text-[34px] leading-[42px]',
  headline: 'font-serif text-[26px] leading-[33px]',
  section: 'font-serif text-[20px] leading-[26px]',
  cardTitle: 'font-serif text-[18px] leading-[24px]',
  content: 'font-serif text-[16px] leading-[25px]',
  tileTitle: 'font-serif text-[14px] leading-[19px]',
  quote: 'font-serif-italic text-[20px] leading-[28px]',
  prompt: 'font-serif-italic text-[16px] leading-[25px]',
  body: 'font-sans text-[15px] leading-[22px]',
  bodyStrong: 'font-sans-semibold text-[15px] leading-[22px]',
  caption: 'font-sans text-[13px] leading-[18px]',
  captionStrong: 'font-sans-semibold text-[13px] leading-[18px]',
  label: 'font-sans text-[11px] leading-[16px]',
  labelStrong: 'font-sans-semibold text-[11px] leading-[16px]',
  overline: 'font-sans-semibold text-[11px] uppercase leading-[16px] tracking-[0.9px]',
};

const COLOR_CLASSES = {
  text: 'text-text',
  textMuted: 'text-textMuted',
  accent: 'text-accent',
  error: 'text-error',
  hero: 'text-hero',
  heroAccent: 'text-heroAccent',
  onHero: 'text-onHero',
  onHeroMuted: 'text-onHeroMuted',
  onHistorical: 'text-onHistorical',
  onPrimary: 'text-onPrimary',
};

export const MAX_FONT_SCALE = 2;

/** The limit for text that is already large, or that sits in a cell of fixed width. */
export const CONSTRAINED_FONT_SCALE = 1.4;

export type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextColor = keyof typeof COLOR_CLASSES;

type Props = TextProps & {
  variant?: TextVariant;
  color?: TextColor;
};

export function AppText({
  variant = 'body',
  color = 'text',
  className = '',
  ...textProps
}: Props): ReactNode {
  const isLarge = variant === 'title' || variant === 'headline';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? CONSTRAINED_FONT_SCALE : MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...textProps}
    />
  );
}
