import { readFile } from 'node:fs/promises';

import { type Info, parse } from 'csv-parse/sync';

import { fromSchemaError } from '../http/errors';
import { StartupError } from '../settings';
import { type Device, deviceSchema } from './devices';

const FAULTS_SHOWN = 20;

function fieldFor(heading: string): string {
  const name = heading.toLowerCase().replace(/[^a-z]/g, '');
  return ['key', 'devicekey'].includes(name) ? 'deviceKey' : name;
}

/** A maker's CSV with the columns `imei` and `deviceKey`. One bad row refuses the file, and is named by its line. */
export async function readDeviceList(file: string): Promise<Device[]> {
  const rows = parse<{ record: object; info: Info }>(await readFile(file), {
    bom: true,
    delimiter: [',', ';', '\t'],
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    info: true,
    columns(headings: string[]) {
      const fields = headings.map(fieldFor);
      const isNamedOnce = (name: string): boolean => fields.filter((field) => field === name).length === 1;
      if (isNamedOnce('imei') && isNamedOnce('deviceKey')) return fields;
      throw new StartupError(`The first line of ${file} must name the columns imei and deviceKey, once each`);
    },
  });
  const devices: Device[] = [];
  const faults: string[] = [];
  for (const { record, info } of rows) {
    const { data, error } = deviceSchema.safeParse(record);
    if (error) faults.push(`Line ${info.lines}: ${fromSchemaError(error, 'row').message}`);
    else devices.push(data);
  }
  if (faults.length === 0) return devices;
  const summary = `Nothing was registered. Rows to mend in ${file}: ${faults.length}.`;
  throw new StartupError([...faults.slice(0, FAULTS_SHOWN), summary].join('\n'));
}
