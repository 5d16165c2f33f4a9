import { getPageSize } from './pageSize';

describe('getPageSize', () => {
  it.each(['US', 'CA', 'MX'])('returns Letter for regionCode %s', (regionCode) => {
    expect(getPageSize(regionCode)).toEqual({ width: 612, height: 792 });
  });

  it.each(['FR', 'GB', null])('returns A4 for regionCode %s', (regionCode) => {
    expect(getPageSize(regionCode)).toEqual({ width: 595, height: 842 });
  });
});
