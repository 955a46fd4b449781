import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {useColors} from '../context/ThemeContext';
import {createQrMatrix, createQrPath, QUIET_ZONE_MODULES} from '../services/printing/paper/qrCode';

interface Props {
  value: string;
  /** Includes the quiet zone. */
  size: number;
}

/** Dark on white in both themes, because many scanners cannot read an inverted code. */
export function QrCode({value, size}: Props): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const {path, moduleCount} = useMemo(() => {
    const matrix = createQrMatrix(value);
    return {path: createQrPath(matrix), moduleCount: matrix.length + 2 * QUIET_ZONE_MODULES};
  }, [value]);

  return (
    <View accessible role="img" aria-label={t('printing.qrCode', {value})}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Rect width={moduleCount} height={moduleCount} fill={colors.paper} />
        <G transform={`translate(${QUIET_ZONE_MODULES} ${QUIET_ZONE_MODULES})`}>
          <Path d={path} fill={colors.ink} />
        </G>
      </Svg>
    </View>
  );
}
