import type { Company } from '@lekhapal/workbook';
import { findGstState } from '../accounting/gstStates';

export interface PrintAddress {
  name: string;
  address?: string | null;
  gstin?: string | null;
  state?: string | null;
}

export interface FieldView {
  label: string;
  value: string;
}

export interface AddressView {
  heading: string;
  name: string;
  address: string;
  fields: FieldView[];
}

export const FIELDS_PARTIAL = `{{#fields}}<p class="field"><span>{{label}}</span><span>:</span><span>{{value}}</span></p>{{/fields}}`;

export const ADDRESS_PARTIAL = `<p class="small">{{heading}}</p><p class="name">{{name}}</p><p class="multiline">{{address}}</p>{{>fields}}`;

/** Leaves out the fields that have no value. */
export function buildFields(
  valuesByLabel: Record<string, string | null | undefined>,
): FieldView[] {
  return Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value ? [{ label, value }] : [],
  );
}

function formatState(address: PrintAddress): string | null | undefined {
  const state = findGstState(address);
  return state ? `${state.name}, Code : ${state.code}` : address.state;
}

export function buildAddressView(
  heading: string,
  address: PrintAddress,
): AddressView {
  return {
    heading,
    name: address.name,
    address: address.address ?? '',
    fields: buildFields({
      'GSTIN/UIN': address.gstin,
      'State Name': formatState(address),
    }),
  };
}

export function buildCompanyView(
  heading: string,
  company: Company,
): AddressView {
  const view = buildAddressView(heading, company);
  const contactFields = buildFields({
    Contact: company.phone,
    'E-Mail': company.email,
  });
  return { ...view, fields: [...view.fields, ...contactFields] };
}
