import type { Phone } from './Phone';

export async function chooseOption(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('radio', { name }).last().click();
}

export async function toggleOption(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('checkbox', { name }).last().click();
}

export async function fillField(phone: Phone, name: string, text: string): Promise<void> {
  await phone.page.getByRole('textbox', { name, exact: true }).fill(text);
}
