import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { WorkspaceContext } from '@/features/workspace';
import { TestPhone } from '@/testing/TestPhone';

import { AssetImage } from './AssetImage';

it.each([
  { width: 4000, height: 3000, isZoomed: false, expected: true },
  { width: 4000, height: 3000, isZoomed: true, expected: false },
  { width: 8000, height: 6000, isZoomed: true, expected: true },
  { width: null, height: null, isZoomed: true, expected: true },
])(
  'sets allowDownscaling to $expected at $width × $height px when isZoomed is $isZoomed',
  async ({ width, height, isZoomed, expected }) => {
    const phone = await TestPhone.start();
    const asset = { ...phone.getAsset(await phone.addPhoto()), width, height };

    render(
      <WorkspaceContext value={phone.workspace}>
        <AssetImage asset={asset} variant="preview" isZoomed={isZoomed} />
      </WorkspaceContext>,
    );

    expect(screen.UNSAFE_getByType(Image).props.allowDownscaling).toBe(expected);
  },
);
