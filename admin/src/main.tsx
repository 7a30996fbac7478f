import './styles.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';

import { queryClient } from './api/query-client';
import { configureApiClient } from './api/session';
import { CheckingBanner } from './components/ui/CheckingBanner';
import { ToastProvider } from './components/ui/Toast';
import { router } from './router';

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with the id "root".');
}

configureApiClient();

createRoot(rootElement).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <ToastProvider>
        <RouterProvider router={router} />
        <CheckingBanner />
      </ToastProvider>
    </QueryClientProvider>
  </StrictMode>,
);
