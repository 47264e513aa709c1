import { useState } from 'react';

import type { PreviewServices } from '../createPreviewServices';

/** Products of dev/sampleData/kosher. */
const SAMPLE_SCANS = {
  Certified: '2000000000015',
  'With notes': '2000000000022',
  'Not kosher': '2000000000039',
  Disputed: '2000000000046',
  'Two categories': '2000000000053',
  Unknown: '2999999999991',
};

export function ScanSection({ services }: { services: PreviewServices }) {
  const [code, setCode] = useState('');
  const simulateScan = (value: string) =>
    services.barcodeCamera.showBarcode(value, value.length === 8 ? 'ean-8' : 'ean-13');

  return (
    <section>
      <h2>Simulate a scan</h2>
      <p>Open the Scan tab and allow the camera first. The products are fictional.</p>
      {Object.entries(SAMPLE_SCANS).map(([label, value]) => (
        <button key={value} title={value} onClick={() => simulateScan(value)}>
          {label}
        </button>
      ))}
      <label>
        Barcode
        <input value={code} onChange={event => setCode(event.target.value)} />
        <button onClick={() => simulateScan(code)}>Scan</button>
      </label>
    </section>
  );
}
