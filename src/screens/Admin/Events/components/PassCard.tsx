import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {Card} from '../../../../components/Card';
import {QrCode} from '../../../../components/QrCode';
import type {PrintablePass} from '../../../../services/printing/paper/composePass';
import {SIZES} from '../../../../theme/sizes';

const QR_CODE_SIZE = 240;

export function PassCard({eventName, timeText, code}: PrintablePass): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="title" isCentered>
        {eventName}
      </AppText>
      <AppText color="textMuted" isCentered>
        {timeText}
      </AppText>
      <View style={styles.qrCode}>
        <QrCode value={code} size={QR_CODE_SIZE} />
      </View>
      <AppText variant="mono" isCentered selectable>
        {code}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 2},
  qrCode: {
    alignSelf: 'center',
    marginVertical: SIZES.smallGap,
    borderRadius: SIZES.controlRadius,
    overflow: 'hidden',
  },
});
