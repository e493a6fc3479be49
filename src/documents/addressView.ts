import type { Company } from '@lekhapal/workbook';
import { findGstState } from '../accounting/gstStates';
import { buildFields, type FieldView } from './fieldView';

export interface PrintAddress {
  name: string;
  address?: string | null;
  gstin?: string | null;
  state?: string | null;
}

export interface AddressView {
  heading: string;
  name: string;
  address: string;
  fields: FieldView[];
}

export const ADDRESS_PARTIAL = `<p class="small">{{heading}}</p><p class="name">{{name}}</p><p class="multiline">{{address}}</p>{{>fields}}`;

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
