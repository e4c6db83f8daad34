import {useDispatch, useSelector} from 'react-redux';
import type {AppStore, RootState} from './store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useTracker = (id: string) =>
  useAppSelector(({trackers}) => trackers.entities[id]);
export const useUnits = () =>
  useAppSelector(({session}) => session.user?.units ?? 'kmh');
