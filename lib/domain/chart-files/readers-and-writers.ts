// These take the zones module as a parameter. If they imported it, two lazy scripts would share it,
// and the bundler would move its data into the script that every launch loads.
export { formatCsvFile } from './formats/write-csv';
export { formatJhdFile, isBirthUncertain } from './formats/write-jhd';
export { parseRow } from './parse-row';
export { readChartFile } from './read-chart-file';
