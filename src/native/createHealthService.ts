import type {HealthService} from '../services/HealthService';
import type {Spec} from './specs/NativeHealth';
import {subscribeToNativeEvent} from './subscribeToNativeEvent';

export function createHealthService(nativeHealth: Spec): HealthService {
  return {
    requestAuthorization: metrics => nativeHealth.requestAuthorization(metrics),
    async dailySum(metric, day) {
      const result = await nativeHealth.readDailySum(metric, day);
      return result.unavailability ?? result.value;
    },
    listDailySums: (metric, startDay, endDay) =>
      nativeHealth.readDailySums(metric, startDay, endDay),
    onChange: handler =>
      subscribeToNativeEvent(
        nativeHealth.onSamplesChange,
        nativeHealth.startEvents,
        handler,
      ),
  };
}
