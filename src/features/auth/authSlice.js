import { createSlice } from '@reduxjs/toolkit';

const initialState = { token: null, user: null, isSessionExpired: false };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (state, { payload: { token, user } }) => ({
      ...initialState,
      token,
      user,
    }),
    /** Also resets every private slice; see store/rootReducer.js. */
    signedOut: () => initialState,
    /** Keeps the user, so that open screens keep their state during sign-in. */
    sessionExpired: state => {
      state.isSessionExpired = true;
    },
    userUpdated: (state, { payload: user }) => {
      if (state.user?.id === user.id) {
        state.user = user;
      }
    },
  },
  selectors: {
    selectToken: state => state.token,
    selectUser: state => state.user,
    selectIsSessionExpired: state => state.isSessionExpired,
  },
});

export const { signedIn, signedOut, sessionExpired, userUpdated } =
  authSlice.actions;
export const { selectToken, selectUser, selectIsSessionExpired } =
  authSlice.selectors;
