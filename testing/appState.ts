import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
  });
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});
