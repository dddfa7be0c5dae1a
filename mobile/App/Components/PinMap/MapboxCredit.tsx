import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Path, Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { CreditLink } from 'App/Components/CreditLink';
import { Inline } from 'App/Components/Layout';

/** Mapbox's mark, as drawn by Simple Icons (CC0). */
const LOGO =
  'M12 0C5.372 0 0 5.372 0 12s5.372 12 12 12 12-5.372 12-12S18.628 0 12 0zm5.696 14.943c-4.103 4.103-11.433 2.794-11.433 2.794S4.94 10.421 9.057 6.304c2.281-2.281 6.061-2.187 8.45.189s2.471 6.168.189 8.45zm-4.319-7.91l-1.174 2.416-2.416 1.174 2.416 1.174 1.174 2.416 1.174-2.416 2.416-1.174-2.416-1.174-1.174-2.416z';

/** The logo and the three links that Mapbox's terms require with its tiles. */
export function MapboxCredit(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Inline $wrap>
      <Svg width={20} height={20} viewBox="0 0 24 24" aria-label="Mapbox">
        <Path d={LOGO} fill={colors.text} />
      </Svg>
      <CreditLink label="© Mapbox" url="https://www.mapbox.com/about/maps/" />
      <CreditLink label="© OpenStreetMap" url="https://www.openstreetmap.org/copyright" />
      <CreditLink label={t('map.improve')} url="https://apps.mapbox.com/feedback/" />
    </Inline>
  );
}
