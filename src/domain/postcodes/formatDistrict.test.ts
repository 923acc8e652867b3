import {formatDistrict} from './formatDistrict';

describe('formatDistrict', () => {
  it('joins the code and the place name', () => {
    expect(formatDistrict({code: 'S1', placeName: 'Sheffield'})).toBe(
      'S1 · Sheffield',
    );
  });

  it('returns only the code when the place name is empty', () => {
    expect(formatDistrict({code: 'S1', placeName: ''})).toBe('S1');
  });
});
