import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {TextButton} from '../../../components/TextButton';
import {SIZES} from '../../../theme/sizes';
import {useReviewQueue} from '../Review/useReviewQueue';
import {AdminTile} from './AdminTile';

export function AdminGrid(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const reviewQueue = useReviewQueue();
  return (
    <Card style={styles.card}>
      <Row isSpread isWrapping>
        <AppText variant="bodyStrong" role="heading">
          {t('admin.title')}
        </AppText>
        <TextButton
          label={t('admin.settings.title')}
          onPress={() => navigation.navigate('OperatorSettings')}
        />
      </Row>
      <View style={styles.grid}>
        <AdminTile
          icon="gavel"
          label={t('admin.violationCodes.tile')}
          onPress={() => navigation.navigate('ViolationCodes')}
        />
        <AdminTile
          icon="map-marker-radius"
          label={t('admin.zones.title')}
          onPress={() => navigation.navigate('Zones')}
        />
        <AdminTile
          icon="card-account-details"
          tone="success"
          label={t('admin.permits.title')}
          onPress={() => navigation.navigate('Permits')}
        />
        <AdminTile
          icon="alert-octagon"
          tone="danger"
          label={t('admin.scofflaws.title')}
          onPress={() => navigation.navigate('Scofflaws')}
        />
        <AdminTile
          icon="calendar-star"
          tone="warning"
          label={t('events.title')}
          onPress={() => navigation.navigate('Events')}
        />
        <AdminTile
          icon="account-group"
          label={t('staff.title')}
          onPress={() => navigation.navigate('Staff')}
        />
        <AdminTile
          icon="clipboard-check"
          label={t('review.title')}
          badgeText={reviewQueue.countText}
          onPress={() => navigation.navigate('Review')}
        />
        <AdminTile
          icon="connection"
          tone="success"
          label={t('connect.title')}
          onPress={() => navigation.navigate('Connect')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 2, gap: 0},
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SIZES.gap, marginHorizontal: -SIZES.gap},
});
