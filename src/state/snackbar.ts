import type { AppRuntime, Snackbar } from './appRuntime';

export function showSnackbar(runtime: AppRuntime, snackbar: Snackbar): void {
  runtime.snackbarStore.setState({ snackbar });
}

export function dismissSnackbar(runtime: AppRuntime): void {
  runtime.snackbarStore.setState({ snackbar: null });
}
