export interface StaffField {
  label: string;
  type?: 'text' | 'date' | 'number';
  options?: readonly string[];
  defaultValue?: string;
}

export interface StaffAction {
  label: string;
  /** `$1` is the row's id, and `$2` onwards are the fields. An empty field is NULL. */
  sql: string;
  fields?: StaffField[];
}

/** One tab of the stand-in staff console. All of its SQL runs under the staff role. */
export interface StaffPanel {
  title: string;
  /** Selects the columns of `StaffRow`. */
  listSql: string;
  actions: StaffAction[];
}

export interface StaffRow {
  id: string;
  title: string;
  status: string;
  detail: string;
  /** A path of the staff HTTP API, shown as an image. */
  imagePath?: string | null;
}

export type LoadedPanel = StaffPanel & { rows: StaffRow[] };
