import type {Vehicle} from '@curbmark/domain/plate';
import {useNavigation} from '@react-navigation/native';
import {useServices} from '../../context/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';

/** Returns a function that checks a vehicle on Patrol and marks its alerts as read. */
export function useOpenPlateCheck(): (vehicle: Vehicle) => void {
  const navigation = useNavigation();
  const [markAlertsRead] = useAsyncAction(useServices().alertService.markAlertsRead);
  return ({plate, state}) => {
    const vehicle = {plate, state};
    navigation.navigate('Home', {screen: 'Patrol', params: {vehicle}}, {pop: true});
    markAlertsRead(vehicle);
  };
}
