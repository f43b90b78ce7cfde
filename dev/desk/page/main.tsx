import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { DEMO_CUSTOMERS } from '../../demo/customers';
import { Outbox } from './outbox';
import { StaffConsole } from './staff-console';

const container = document.getElementById('desk');
if (!container) throw new Error('index.html has no #desk element');

createRoot(container).render(
  <QueryClientProvider client={new QueryClient()}>
    <div>
      <StaffConsole />
    </div>
    <div>
      <h2>Demo customers</h2>
      <article>
        {DEMO_CUSTOMERS.map(({ phone, name, summary }) => (
          <p key={phone}>
            <strong>{phone}</strong> {name}
            <br />
            {summary}
          </p>
        ))}
      </article>
      <Outbox />
    </div>
  </QueryClientProvider>,
);
