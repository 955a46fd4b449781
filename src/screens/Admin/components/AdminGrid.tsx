import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {SIZES} from '../../../theme/sizes';
import {AdminTile} from './AdminTile';

export function AdminGrid(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <AppText variant="bodyStrong" role="heading">
        {t('admin.title')}
      </AppText>
      <View style={styles.grid}>
        <AdminTile
          icon="gavel"
          label={t('admin.violationCodes.tile')}
          onPress={() => navigation.navigate('ViolationCodes')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SIZES.gap, marginHorizontal: -SIZES.gap},
});
