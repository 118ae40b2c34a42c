import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PushPermission} from '../../services/PushService';

interface NotificationsState {
  permission: PushPermission;
}

const initialState: NotificationsState = {permission: 'undetermined'};

const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationPermissionRead: (
      state,
      action: PayloadAction<PushPermission>,
    ) => {
      state.permission = action.payload;
    },
  },
  selectors: {
    selectNotificationPermission: notifications => notifications.permission,
  },
});

export const {notificationPermissionRead} = notificationsSlice.actions;
export const {selectNotificationPermission} = notificationsSlice.selectors;
export const notificationsReducer = notificationsSlice.reducer;
