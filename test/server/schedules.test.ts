import { features } from '@vos/server/features/index';

const schedules = features.flatMap((feature) =>
  (feature.schedules ?? []).map(({ task }) => ({ task, feature })),
);

test.each(schedules)('the scheduled task $task has a handler', ({ task, feature }) => {
  expect(feature.createTasks({})).toHaveProperty(task);
});
