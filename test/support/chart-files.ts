import { readFileSync } from 'node:fs';

export function createChartFile(name, text) {
  return { name, bytes: Uint8Array.from(Buffer.from(text)) };
}

export function readChartFixture(name) {
  return createChartFile(name, readFileSync(`test/fixtures/chart-files/${name}`));
}

const NAMES = ['Asha Rao', 'Manu Nair', 'Meena Shah', 'Meera Das', 'Meera Das'];

/** Distinct births across northern India. Those after the 50th sort last, and one in 11 has no time. */
export function generateBirthCsv(count) {
  const rows = Array.from({ length: count }, (_, index) => {
    const name = `${index < 50 ? '' : 'Zoya '}${NAMES[index % NAMES.length]} ${index}`;
    const instant = new Date(Date.UTC(1960, 0, 1, 0, (index * 7_919_003) % 31_000_000));
    const [date, time] = instant.toISOString().slice(0, 16).split('T');
    const position = [20 + (index % 71) / 10, 75 + (index % 53) / 10];
    return [name, date, index % 11 === 0 ? '' : time, ...position, 5.5].join();
  });
  return ['Name,Date,Time,Latitude,Longitude,Offset', ...rows].join('\n');
}
