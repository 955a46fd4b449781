import {useSelector} from 'react-redux';
import type {RootState} from '../redux/createStore';

export const useAppSelector = useSelector.withTypes<RootState>();
