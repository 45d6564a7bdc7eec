import { useDispatch, useSelector } from 'react-redux';
import { selectOnline } from './connection';
import type { AppDispatch, RootState } from './root-reducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useOnline = () => useAppSelector(selectOnline);
