import { Component } from 'react';
import { Platform, View } from 'react-native';
import sharp from 'sharp';
import { phoneDisk } from './phone-disk';
import { copyToCache, phonePickers } from './phone-pickers';

export const Camera = {
  requestCameraPermissionsAsync: async () => ({ granted: phonePickers.isCameraAllowed }),
};

export class CameraView extends Component<any> {
  private isCapturing = false;

  componentDidMount() {
    const { onCameraReady, onMountError } = this.props;
    if (phonePickers.isCameraBroken)
      onMountError({ message: 'Camera component could not be rendered' });
    else onCameraReady();
  }

  async takePictureAsync() {
    if (this.isCapturing) throw new Error('Camera is not ready yet');
    const shot = phonePickers.camera.shift();
    if (!shot) throw new Error('Image could not be captured');
    this.isCapturing = true;
    const { data, info } = await sharp(shot)
      .autoOrient()
      .jpeg()
      .toBuffer({ resolveWithObject: true });
    this.isCapturing = false;
    const size = { width: info.width, height: info.height };
    if (!phoneDisk.isFull)
      return { ...size, uri: copyToCache('Camera', { name: 'a.jpg', bytes: data }) };
    if (Platform.OS === 'ios') return size;
    throw new Error('An unknown I/O exception has occurred.');
  }

  render() {
    const { zoom, enableTorch } = this.props;
    return <View testID="camera" {...{ zoom, enableTorch }} />;
  }
}
