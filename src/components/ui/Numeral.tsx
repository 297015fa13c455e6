import { AppText, type AppTextProps } from './AppText';

interface NumeralProps extends Pick<AppTextProps, 'color'> {
  size: number;
  children: number | string;
}

/** A large serif number, the dominant object of its screen. */
export function Numeral({ size, ...textProps }: NumeralProps) {
  return (
    <AppText
      {...textProps}
      variant="display"
      scaling="none"
      isCentered
      style={{ fontSize: size, lineHeight: size * 1.25 }}
    />
  );
}
