import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { ActionRequest } from '../staff-console-routes';
import type { LoadedPanel, StaffField, StaffRow } from '../staff-panel';
import { usePolledList } from './use-polled-list';

function FieldInput({ label, type, options, defaultValue }: StaffField) {
  return (
    <label>
      {label}
      {options ? (
        <select name="value" defaultValue={defaultValue}>
          {options.map((option) => (
            <option key={option}>{option}</option>
          ))}
        </select>
      ) : (
        <input name="value" type={type} step="any" defaultValue={defaultValue} />
      )}
    </label>
  );
}

/** Loads on request, since the server records each view. */
function StaffImage({ path }: { path: string }) {
  const [isShown, setIsShown] = useState(false);
  if (!isShown) return <button onClick={() => setIsShown(true)}>View image</button>;
  return (
    <p>
      <img src={`/desk/staff-api${path}`} alt="Uploaded document" />
    </p>
  );
}

function RowCard({ panel, row }: { panel: LoadedPanel; row: StaffRow }) {
  const queryClient = useQueryClient();
  const action = useMutation({
    mutationFn: async (request: ActionRequest) => {
      const headers = { 'content-type': 'application/json' };
      const response = await fetch('/desk/actions', {
        method: 'POST',
        headers,
        body: JSON.stringify(request),
      });
      return response.text();
    },
    onSuccess: () => queryClient.invalidateQueries(),
  });

  return (
    <article aria-label={row.title}>
      <h3>
        {row.title} <mark>{row.status}</mark>
      </h3>
      <p>{row.detail}</p>
      {row.imagePath && <StaffImage key={row.imagePath} path={row.imagePath} />}
      {panel.actions.map(({ label, fields = [] }) => (
        <form
          key={label}
          onSubmit={(event) => {
            event.preventDefault();
            const values = new FormData(event.currentTarget).getAll('value') as string[];
            action.mutate({
              panelTitle: panel.title,
              actionLabel: label,
              values: [row.id, ...values],
            });
          }}
        >
          {fields.map((field) => (
            <FieldInput key={field.label} {...field} />
          ))}
          <button disabled={action.isPending}>{label}</button>
        </form>
      ))}
      <output>{action.data ?? action.error?.message}</output>
    </article>
  );
}

export function StaffConsole() {
  const panels = usePolledList<LoadedPanel>('/desk/panels');
  const [selectedIndex, setSelectedIndex] = useState(0);
  const panel = panels[selectedIndex];

  return (
    <section aria-label="Staff console">
      <h2>Staff console</h2>
      <nav>
        {panels.map(({ title }, index) => (
          <button
            key={title}
            aria-pressed={index === selectedIndex}
            onClick={() => setSelectedIndex(index)}
          >
            {title}
          </button>
        ))}
      </nav>
      {panel?.rows.length === 0 && <p>Nothing here yet</p>}
      {panel?.rows.map((row) => (
        <RowCard key={`${panel.title}:${row.id}`} panel={panel} row={row} />
      ))}
    </section>
  );
}
