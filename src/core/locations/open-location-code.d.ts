declare module 'open-location-code' {
  export class OpenLocationCode {
    isFull(code: string): boolean;
    isShort(code: string): boolean;
    encode(latitude: number, longitude: number): string;
    decode(code: string): {
      latitudeCenter: number;
      longitudeCenter: number;
      codeLength: number;
    };
  }
}
