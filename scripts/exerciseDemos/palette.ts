/** The far side of the body uses the `far` shades, which separates overlapping limbs. */
export const PALETTES = {
  light: {
    background: '#E0E6F5',
    floor: '#D0D9F0',
    prop: '#8E9DC9',
    mat: '#AEBCE6',
    shirt: '#2449D8',
    hair: '#17302A',
    neck: '#BA8260',
    near: { sleeve: '#3C5FE6', skin: '#CF9672', leggings: '#17302A', shoe: '#FFFFFF' },
    far: { sleeve: '#1C3BB5', skin: '#BA8260', leggings: '#3A524B', shoe: '#F4F6FC' },
  },
  dark: {
    background: '#283B58',
    floor: '#213149',
    prop: '#647AA8',
    mat: '#3D5480',
    shirt: '#A4B8FF',
    hair: '#111A17',
    neck: '#BA8260',
    near: { sleeve: '#BCCAFF', skin: '#CF9672', leggings: '#F0F1E7', shoe: '#A4B8FF' },
    far: { sleeve: '#879DEB', skin: '#BA8260', leggings: '#C2CBC0', shoe: '#879DEB' },
  },
};

export type Palette = typeof PALETTES.light;
