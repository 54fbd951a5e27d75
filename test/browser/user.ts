import {expect} from '@playwright/test';
import {formatDate} from '@saakh/core';

/** What a person does at the app, finding things by role and label. */
export const userOf = page => {
  const find = (role, name?) => page.getByRole(role, {name, exact: typeof name === 'string'});
  const user = {
    find,
    field: label => page.getByLabel(label, {exact: true}).filter({visible: true}),
    text: text => page.getByText(text, {exact: true}).filter({visible: true}),
    press: (name, role = 'button') => find(role, name).click(),
    type: async fields => {
      for (const [label, text] of Object.entries(fields)) await user.field(label).fill(text);
    },
    sees: async (...texts) => {
      for (const text of texts) await expect(user.text(text).first()).toBeVisible();
    },
    isOn: title => expect(page.getByRole('heading', {level: 1})).toHaveText(title),
    openTab: name => find('navigation').getByRole('button', {name, exact: true}).click(),
    confirm: name => find('dialog').getByRole('button', {name, exact: true}).click(),
    enterLogin: async ({userName, password}) => {
      await user.type({'User name': userName, Password: password});
      await user.press('Sign in');
    },
    signIn: async (login, path = '/home') => {
      await page.goto(path);
      await user.enterLogin(login);
      await expect(page).toHaveURL(path);
    },
    enterCard: async ({card, holder}) => {
      await user.type({
        'Card number': card.number,
        Expiry: formatDate(card.expiry, 'MM/YY'),
        'Date of birth': formatDate(holder.birthDate, 'DD/MM/YYYY'),
      });
      await user.press('Continue');
    },
    enterCode: async (person, button = 'Continue') => {
      await user.isOn('Enter the code');
      await expect.poll(person.code).toBeDefined();
      await user.type({'SMS code': person.code()});
      await user.press(button);
    },
    openGateway: async (button = /^Pay ₹/) => {
      const [gateway] = await Promise.all([page.waitForEvent('popup'), user.press(button)]);
      await gateway.getByRole('button', {name: 'Succeed'}).waitFor();
      return {close: () => gateway.close(), choose: name => gateway.getByRole('button', {name}).dispatchEvent('click')};
    },
    download: async button => (await Promise.all([page.waitForEvent('download'), user.press(button)]))[0],
  };
  return user;
};
