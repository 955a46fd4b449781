import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {
  COLUMN_DOTS,
  formatField,
  getLineHeightDots,
  layOutPaper,
  TEXT_SCALES,
  type PaperBlock,
  type PaperLine,
  type TextBlock,
} from '../../services/printing/paper/paperLayout';
import {SIZES} from '../../theme/sizes';
import {TEXT_STYLES} from '../../theme/typography';
import {AppText} from '../AppText';
import {QrCode} from '../QrCode';

const WIDTH_DOTS = 384;
const {fontSize, lineHeight} = TEXT_STYLES.small;
const MONO_ADVANCE_EM = 0.6;
const DP_PER_DOT = (fontSize * MONO_ADVANCE_EM) / COLUMN_DOTS;

function PaperText({text, style, isCentered}: Omit<TextBlock, 'kind'>): ReactElement {
  const colors = useColors();
  const scale = TEXT_SCALES[style];
  return (
    <AppText
      variant="mono"
      color={style === 'banner' ? 'paper' : 'ink'}
      isCentered={isCentered}
      allowFontScaling={false}
      style={[
        {fontSize: fontSize * scale, lineHeight: lineHeight * scale},
        style === 'banner' && [styles.banner, {backgroundColor: colors.ink}],
      ]}>
      {text}
    </AppText>
  );
}

function PaperLineView({line}: {line: PaperLine}): ReactElement {
  const colors = useColors();
  switch (line.kind) {
    case 'text':
      return <PaperText {...line} />;
    case 'field':
      return <PaperText text={formatField(line)} style="normal" isCentered={false} />;
    case 'rule':
      return <View style={[styles.rule, {backgroundColor: colors.ink}]} />;
    case 'qrCode':
      return (
        <View style={styles.qrCode}>
          <QrCode value={line.value} size={getLineHeightDots(line) * DP_PER_DOT} />
        </View>
      );
  }
}

/** Draws `blocks` with the line breaks of 2 inch paper. */
export function PaperView({blocks}: {blocks: PaperBlock[]}): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.paper, {backgroundColor: colors.paper, borderColor: colors.border}]}>
      {layOutPaper(blocks, WIDTH_DOTS).map((line, index) => (
        <PaperLineView key={index} line={line} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    // The margin exceeds the padding, because Android rounds glyph advances to whole pixels.
    width: WIDTH_DOTS * DP_PER_DOT + 3 * SIZES.gap,
    paddingHorizontal: SIZES.gap,
    paddingVertical: SIZES.pageMargin,
    borderWidth: 1,
  },
  banner: {marginVertical: 4},
  rule: {height: 1, marginVertical: SIZES.smallGap},
  qrCode: {alignItems: 'center'},
});
