import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HomeHeader} from '../../components/HomeHeader';
import {Screen} from '../../components/Screen';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useSession} from '../../hooks/useSession';
import {selectHasOpenShift} from '../../redux/slices/shiftSlice';
import {EndShiftSlider} from './components/EndShiftSlider';
import {MoreMenu} from './components/MoreMenu';

export function MoreScreen(): ReactElement {
  const {t} = useTranslation();
  const {name, badgeNo} = useSession().officer;
  const hasOpenShift = useAppSelector(selectHasOpenShift);
  return (
    <Screen
      header={
        <HomeHeader
          title={t('more.title')}
          subtitle={t('common.officerWithBadge', {name, badgeNo})}
        />
      }>
      <MoreMenu />
      {hasOpenShift && <EndShiftSlider />}
    </Screen>
  );
}
