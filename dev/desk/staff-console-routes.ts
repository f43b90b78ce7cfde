import { PAGE_SIZE } from '@vos/domain/values/limits';
import type { FastifyInstance } from 'fastify';
import pg from 'pg';
import { staffPanels } from './panels';
import type { LoadedPanel, StaffRow } from './staff-panel';

export interface ActionRequest {
  panelTitle: string;
  actionLabel: string;
  values: string[];
}

export function registerStaffConsoleRoutes(desk: FastifyInstance, staff: pg.Pool): void {
  desk.get('/desk/panels', (): Promise<LoadedPanel[]> =>
    Promise.all(
      staffPanels.map(async (panel) => {
        const { rows } = await staff.query<StaffRow>(`${panel.listSql} LIMIT ${PAGE_SIZE}`);
        return { ...panel, rows };
      }),
    ),
  );

  desk.post<{ Body: ActionRequest }>('/desk/actions', async ({ body }, reply) => {
    const panel = staffPanels.find(({ title }) => title === body.panelTitle);
    const action = panel?.actions.find(({ label }) => label === body.actionLabel);
    if (!action) return reply.code(404).send(`Unknown action ${body.actionLabel}`);

    try {
      const { rowCount } = await staff.query(
        action.sql,
        body.values.map((value) => (value === '' ? null : value)),
      );
      return rowCount === 0 ? 'Nothing changed' : 'Done';
    } catch (error) {
      if (!(error instanceof pg.DatabaseError)) throw error;
      return reply.code(422).send(error.message);
    }
  });
}
