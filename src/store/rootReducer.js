import { combineReducers } from '@reduxjs/toolkit';
import { authSlice, signedOut } from '../features/auth/authSlice';
import { connectivitySlice } from '../features/connectivity/connectivitySlice';
import { baseApi } from './baseApi';
import { deviceReducers, privateReducers } from './reducers';

const combinedReducer = combineReducers({
  [baseApi.reducerPath]: baseApi.reducer,
  auth: authSlice.reducer,
  connectivity: connectivitySlice.reducer,
  ...deviceReducers,
  ...privateReducers,
});

const omitPrivateState = state =>
  Object.fromEntries(
    Object.entries(state).filter(([key]) => !(key in privateReducers)),
  );

export const rootReducer = (state, action) =>
  combinedReducer(
    signedOut.match(action) ? omitPrivateState(state) : state,
    action,
  );
