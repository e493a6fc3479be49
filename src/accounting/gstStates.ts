interface GstState {
  /** The two digits that start a GSTIN. */
  code: string;
  name: string;
}

const STATE_NAMES_BY_CODE: Record<string, string> = {
  '01': 'Jammu & Kashmir',
  '02': 'Himachal Pradesh',
  '03': 'Punjab',
  '04': 'Chandigarh',
  '05': 'Uttarakhand',
  '06': 'Haryana',
  '07': 'Delhi',
  '08': 'Rajasthan',
  '09': 'Uttar Pradesh',
  '10': 'Bihar',
  '11': 'Sikkim',
  '12': 'Arunachal Pradesh',
  '13': 'Nagaland',
  '14': 'Manipur',
  '15': 'Mizoram',
  '16': 'Tripura',
  '17': 'Meghalaya',
  '18': 'Assam',
  '19': 'West Bengal',
  '20': 'Jharkhand',
  '21': 'Odisha',
  '22': 'Chhattisgarh',
  '23': 'Madhya Pradesh',
  '24': 'Gujarat',
  '26': 'Dadra & Nagar Haveli and Daman & Diu',
  '27': 'Maharashtra',
  '29': 'Karnataka',
  '30': 'Goa',
  '31': 'Lakshadweep',
  '32': 'Kerala',
  '33': 'Tamil Nadu',
  '34': 'Puducherry',
  '35': 'Andaman & Nicobar Islands',
  '36': 'Telangana',
  '37': 'Andhra Pradesh',
  '38': 'Ladakh',
  '97': 'Other Territory',
};

const GST_STATES: GstState[] = Object.entries(STATE_NAMES_BY_CODE).map(
  ([code, name]) => ({ code, name }),
);

function normalizeStateName(name: string): string {
  return name.toLowerCase().replace(/\band\b|[^a-z]/g, '');
}

/** The stated name wins over the GSTIN, because a consignee can be outside its state of registration. */
export function findGstState(address: {
  state?: string | null;
  gstin?: string | null;
}): GstState | null {
  const stateName = normalizeStateName(address.state ?? '');
  return (
    GST_STATES.find(({ name }) => normalizeStateName(name) === stateName) ??
    GST_STATES.find(({ code }) => address.gstin?.startsWith(code)) ??
    null
  );
}
