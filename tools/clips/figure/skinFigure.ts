import { Quaternion, Vector3, Vector4 } from 'three';
import { getEntry, getItem } from '../lookup';
import type { BoneTransforms } from '../rig/transform';
import type { Figure } from './loadFigure';

/** Returns the posed vertex positions, blended between linear and dual quaternion skinning. */
export function skinFigure(figure: Figure, transforms: BoneTransforms): Float32Array {
  const bones = figure.boneNames.map((name) => {
    const { rotation, translation } = getEntry(transforms, name);
    const dualPart = new Quaternion(translation.x, translation.y, translation.z, 0).multiply(rotation);
    return {
      rotation,
      translation,
      real: new Vector4(...rotation.toArray()),
      dual: new Vector4(...dualPart.toArray()),
    };
  });
  const positions = new Float32Array(figure.vertices.length * 3);
  const [linear, point, translation] = [new Vector3(), new Vector3(), new Vector3()];
  const [real, dual] = [new Vector4(), new Vector4()];
  const [rotation, product] = [new Quaternion(), new Quaternion()];

  figure.vertices.forEach(({ position, influences, dualQuaternionShare }, index) => {
    linear.set(0, 0, 0);
    real.set(0, 0, 0, 0);
    dual.set(0, 0, 0, 0);
    for (const { boneIndex, weight } of influences) {
      const bone = getItem(bones, boneIndex);
      linear.addScaledVector(point.copy(position).applyQuaternion(bone.rotation).add(bone.translation), weight);
      // q and -q are the same rotation, and only quaternions in one hemisphere can be averaged.
      const signedWeight = real.dot(bone.real) < 0 ? -weight : weight;
      real.addScaledVector(bone.real, signedWeight);
      dual.addScaledVector(bone.dual, signedWeight);
    }
    dual.divideScalar(real.length());
    rotation.set(real.x, real.y, real.z, real.w).normalize();
    point.copy(position).applyQuaternion(rotation);
    product.set(dual.x, dual.y, dual.z, dual.w).multiply(rotation.conjugate());
    point.add(translation.set(product.x, product.y, product.z));
    linear.lerp(point, dualQuaternionShare);
    positions[index * 3] = linear.x;
    positions[index * 3 + 1] = linear.y;
    positions[index * 3 + 2] = linear.z;
  });
  return positions;
}
