import { formatCo2Value, getDrivingDistance } from './formatNumber';

describe('formatCo2Value', () => {
  it.each([
    [0, '0.0'],
    [0.001, '<0.01'],
    [0.042, '0.04'],
    [0.096, '0.1'],
    [17, '17.0'],
    [99.96, '100'],
    [1234.5, '1,235'],
  ])('formats %d kg as %s', (kg, expected) => {
    expect(formatCo2Value(kg, 'en-GB')).toBe(expected);
  });

  it('uses a decimal comma in French', () => {
    expect(formatCo2Value(18.44, 'fr-FR')).toBe('18,4');
  });
});

describe('getDrivingDistance', () => {
  it('gives kilometers under metric units', () => {
    expect(getDrivingDistance(19.3, 'metric')).toBe(100);
  });

  it('gives miles under imperial units', () => {
    expect(getDrivingDistance(19.3, 'imperial')).toBe(62);
  });
});
