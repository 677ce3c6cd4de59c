import type { RecordColumns } from './columns';

export interface DocumentTables {
  products: RecordColumns & {
    name: string;
    sku: string;
    category: string;
    price: number;
    stock: number;
    min_stock: number;
    /** Folded text that starts with the name, so it also gives the alphabetical order. */
    search: string;
  };
  documents: RecordColumns & {
    type: 'quote' | 'delivery' | 'invoice';
    number: string;
    client_id: string;
    status: 'draft' | 'sent' | 'accepted' | 'issued' | 'cancelled';
    issued_at: number;
    subtotal: number;
    tax: number;
    total: number;
    /** Set on issued invoices, the only documents in a figure. */
    bucket: 'invoice' | null;
    /** The number, folded. */
    search: string;
  };
  document_lines: {
    company_id: string;
    document_id: string;
    position: number;
    product_id: string | null;
    description: string;
    qty: number;
    unit_price: number;
    tax_rate: number;
    net: number;
    tax: number;
  };
}
