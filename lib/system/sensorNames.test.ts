import { getSensorGroup, getSensorLabel } from './sensorNames';

test.each([
  ['cpu-1-0-usr', 'cpu', 'CPU 1.0'],
  ['BIG', 'cpu', 'CPU big cores'],
  ['tsens_tz_sensor8', 'cpu', 'Chip 8'],
  ['soc_therm', 'other', 'Main board'],
  ['G3D', 'gpu', 'GPU'],
  ['gpu-skin-avg-step', 'surface', 'Surface'],
  ['mtktsbattery', 'battery', 'Battery'],
  ['pm8550_tz', 'power', 'Power chip'],
  ['pa-therm1-usr', 'modem', 'Radio amplifier 1'],
  ['modem-skin-usr', 'modem', 'Modem'],
  ['vendor_xyz', 'other', 'vendor_xyz'],
])('zone %s is in group %s and is named "%s"', (sensor, group, label) => {
  expect([getSensorGroup(sensor), getSensorLabel(sensor)]).toEqual([group, label]);
});
