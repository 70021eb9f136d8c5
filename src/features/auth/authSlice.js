import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  token: null,
  user: null,
  isSessionExpired: false,
  signOutCount: 0,
};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (state, { payload: { token, user } }) => ({
      ...state,
      token,
      user,
      isSessionExpired: false,
    }),
    /** Also resets every private slice; see store/rootReducer.js. */
    signedOut: state => ({
      ...initialState,
      signOutCount: state.signOutCount + 1,
    }),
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
    selectSignOutCount: state => state.signOutCount,
  },
});

export const { signedIn, signedOut, sessionExpired, userUpdated } =
  authSlice.actions;
export const {
  selectToken,
  selectUser,
  selectIsSessionExpired,
  selectSignOutCount,
} = authSlice.selectors;
