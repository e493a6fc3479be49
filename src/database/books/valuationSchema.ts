export const VALUATION_TABLES = [
  // Derived: an item's closing stock for each valuation period in which it changed. A row lasts
  // until the item's next row, so exactly one covers any date. The closing columns hold from
  // `last_change_date`; an earlier date is valued with the offsets, which are a `CostOffset`.
  `CREATE TABLE item_valuations (
    item_key INTEGER NOT NULL,
    from_date INTEGER NOT NULL,
    to_date INTEGER NOT NULL,
    last_change_date INTEGER NOT NULL,
    closing_quantity INTEGER NOT NULL,
    closing_value INTEGER NOT NULL,
    quantity_offset INTEGER NOT NULL,
    value_offset INTEGER NOT NULL,
    PRIMARY KEY (item_key, from_date)
  ) WITHOUT ROWID`,
];
