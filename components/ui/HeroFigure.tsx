import { AppText } from './AppText';
import { Row } from './layout';

/** The one large figure of a screen, with its unit on the same baseline. */
export function HeroFigure({ value, unit }: { value: string; unit: string }) {
  return (
    <Row align="baseline" accessible>
      <AppText variant="hero">{value}</AppText>
      <AppText variant="label" color="secondaryText">
        {unit}
      </AppText>
    </Row>
  );
}
