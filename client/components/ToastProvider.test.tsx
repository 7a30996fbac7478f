import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { type Toast, useToast } from '@/contexts/ToastContext';
import { renderComponent } from '../../tests/support/render-component';
import { ToastProvider } from './ToastProvider';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function ToastSource({ toasts }: { toasts: Toast[] }) {
  const showToast = useToast();
  useEffect(() => toasts.forEach(showToast), [showToast, toasts]);
  return null;
}

function showToasts(...toasts: Toast[]) {
  return renderComponent(
    <ToastProvider>
      <ToastSource toasts={toasts} />
    </ToastProvider>,
  );
}

const SOFA_BANNER = { title: 'Sofa', subject: 'parcels/1' };
const BIKE_BANNER = { title: 'Bike', subject: 'parcels/2' };

it('keeps the first banner on screen when a second arrives', async () => {
  await showToasts(SOFA_BANNER, BIKE_BANNER);
  expect(screen.getByText('Sofa')).toBeOnTheScreen();
});

it('shows the second banner after the first', async () => {
  await showToasts(SOFA_BANNER, BIKE_BANNER);
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(screen.getByText('Bike')).toBeOnTheScreen();
});

it('replaces a banner with a newer one on the same subject', async () => {
  await showToasts(SOFA_BANNER, { ...SOFA_BANNER, title: 'Sofa again' });
  expect(screen.getByText('Sofa again')).toBeOnTheScreen();
});

it("shows the result of the user's action ahead of a banner", async () => {
  await showToasts(SOFA_BANNER, { tone: 'success', title: 'Saved' });
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
