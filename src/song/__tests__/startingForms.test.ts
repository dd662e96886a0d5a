import { findBuiltInStyle } from '../../formats/style/builtInStyles';
import { outlineForm, STARTING_FORMS } from '../startingForms';

describe.each(STARTING_FORMS)('$name', (form) => {
  it('has the same bars in major and minor', () => {
    const countBars = (mode) => outlineForm(form, mode).map(({ bars }) => bars.length);
    expect(countBars('minor')).toEqual(countBars('major'));
  });

  it('uses a free style in 4/4', () => {
    expect(findBuiltInStyle(form.styleId)).toMatchObject({ isPro: false, timeSig: '4/4' });
  });
});
